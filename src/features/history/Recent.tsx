import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../ui/Card';
import { EntryRow } from './EntryRow';
import { useHistory } from './use-history';

const SHOWN = 3;

export function Recent() {
  const { t } = useTranslation();
  const { data: entries } = useHistory('all', SHOWN);
  if (!entries?.length) return null;
  return (
    <Section label={t('history.recent')}>
      <Card>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    </Section>
  );
}
