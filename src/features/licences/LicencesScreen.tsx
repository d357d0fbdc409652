import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { problemOf } from '../../core/problems';
import type { Credit, Licences } from '../../core/settings/licences';
import { joinFacts } from '../../locales/formats';
import { describeProblem } from '../../locales/i18n';
import { useRoutes } from '../../shell/routes';
import { Card } from '../../ui/Card';
import { LeftToRight } from '../../ui/Flow';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ModalSheet } from '../../ui/Sheet';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Notices } from './Notices';

const readLicences = async () => (await import('../../../build/licences')).licences;

export function LicencesScreen() {
  const { t } = useTranslation();
  const { goBack } = useRoutes();
  const { data, error, isPending } = useQuery({ queryKey: ['licences'], queryFn: readLicences });
  return (
    <Screen title={t('licences.title')} scrolls={false} onBack={goBack}>
      {isPending && <Spinner />}
      {error && <Notice tone="danger" message={describeProblem(t, problemOf(error))} />}
      {data && <Credits licences={data} />}
    </Screen>
  );
}

function Credits({ licences }: { licences: Licences }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Credit>();
  const describe = ({ version, inside, licence }: Credit) =>
    joinFacts([version, inside && t('licences.inside', { name: inside }), licence]);
  return (
    <>
      <FlatList
        data={licences.credits}
        ListHeaderComponent={<Notices licences={licences} />}
        renderItem={({ item }) => (
          <Card>
            <LinkRow title={item.name} subtitle={describe(item)} onPress={() => setOpen(item)} />
          </Card>
        )}
        contentContainerStyle={styles.list}
      />
      {open && (
        <ModalSheet
          tall
          scrolls={false}
          title={open.name}
          subtitle={describe(open)}
          onClose={() => setOpen(undefined)}
        >
          <LicenceText texts={[open.source, ...open.texts.map((place) => licences.texts[place])]} />
        </ModalSheet>
      )}
    </>
  );
}

/** A paragraph at a time: some notices are too long for one text view. */
function LicenceText({ texts }: { texts: (string | undefined)[] }) {
  return (
    <LeftToRight style={styles.text}>
      <FlatList
        tabIndex={0}
        data={texts.flatMap((text) => text?.split('\n\n') ?? [])}
        renderItem={({ item }) => (
          <Text variant="caption" selectable>
            {item}
          </Text>
        )}
        contentContainerStyle={[styles.list, styles.paragraphs]}
      />
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
  text: { flex: 1 },
  paragraphs: { paddingHorizontal: space.xs },
});
