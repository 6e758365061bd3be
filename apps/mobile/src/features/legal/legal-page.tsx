import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { IllustratedIntro } from '../../components/illustrated-intro';
import { PointList, type Point } from '../../components/point-list';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { GroupTitle } from '../../ui/list-group';
import { Screen } from '../../ui/screen';

export interface LegalSection {
  title: string;
  points: Point[];
}

interface LegalPageProps extends ComponentProps<typeof IllustratedIntro> {
  headerTitle: string;
  sections: LegalSection[];
  footer?: ReactNode;
}

export function LegalPage({
  headerTitle,
  sections,
  footer,
  ...intro
}: LegalPageProps): ReactElement {
  return (
    <Screen header={<Header title={headerTitle} />} footer={footer}>
      <IllustratedIntro {...intro} />
      {sections.map(({ title, points }) => (
        // A section takes focus so that a keyboard can scroll a page that has no controls.
        <Column key={title} gap="sm" tabIndex={0}>
          <GroupTitle>{title}</GroupTitle>
          <PointList points={points} />
        </Column>
      ))}
    </Screen>
  );
}
