import { Card } from '../../components/Card.js';
import { IconList } from '../../components/IconList.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { GLOSSARY, HELP_STEPS } from './helpContent.js';
import { SectionHeading } from './SectionHeading.js';

export function HelpScreen() {
  return (
    <Screen title="Help and glossary">
      <SectionHeading>Running a bead</SectionHeading>
      <Card>
        <IconList items={HELP_STEPS} />
      </Card>
      <SectionHeading>Glossary</SectionHeading>
      <ListCard>
        {Object.entries(GLOSSARY).map(([term, definition]) => (
          <ListRow key={term} title={term} subtitle={definition} />
        ))}
      </ListCard>
    </Screen>
  );
}
