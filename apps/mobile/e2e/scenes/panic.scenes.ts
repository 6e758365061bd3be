import { defineScenes } from '../support/define-scenes';
import { pressButton, setSlider, waitForText } from '../support/open-app';

defineScenes('panic help', { url: '/panic' }, async (page, recordScene) => {
  await waitForText(page, 'Next: grounding');
  await recordScene('panic-pacer');

  await pressButton(page, 'Next: grounding');
  await page.getByRole('checkbox', { name: 'Found 1 of 5' }).click();
  await page.getByRole('checkbox', { name: 'Found 2 of 5' }).click();
  await recordScene('panic-grounding');

  for (let stepCount = 0; stepCount < 4; stepCount += 1) await pressButton(page, 'Next');
  await recordScene('panic-grounding-last');

  await pressButton(page, 'Next');
  await recordScene('panic-ratings');

  await setSlider(page, 'When you started', 9);
  await setSlider(page, 'Right now', 7);
  await recordScene('panic-still-intense');
});
