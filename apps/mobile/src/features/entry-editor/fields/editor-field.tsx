import { memo, type ReactElement } from 'react';

import type { FieldId } from '../editor-parts';
import type { EntryForm } from '../entry-form';
import { DateField } from './date-field';
import { DistortionsField } from './distortions-field';
import { EmotionsField } from './emotions-field';
import { NewRatingsField } from './new-ratings-field';
import { QuestionField } from './question-field';

interface EditorFieldProps {
  form: EntryForm;
  fieldId: FieldId;
}

export const EditorField = memo(function EditorField({
  form,
  fieldId,
}: EditorFieldProps): ReactElement {
  switch (fieldId) {
    case 'emotions':
      return <EmotionsField form={form} />;
    case 'localDate':
      return <DateField form={form} />;
    case 'distortions':
      return <DistortionsField form={form} />;
    case 'newRatings':
      return <NewRatingsField form={form} />;
    default:
      return <QuestionField form={form} field={fieldId} />;
  }
});
