import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../src/ui/Button';
import { Card, CardBlock } from '../../src/ui/Card';
import { Row } from '../../src/ui/Row';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { InputBox } from '../../src/ui/TextField';
import { openLink, standInLinks, system } from '../stand-ins/system';
import { browserPickers } from './pickers';

async function share() {
  const shared = await browserPickers.pickFiles();
  if (shared.length > 0) system.setState({ shared });
}

/** Lets a person play the rest of the phone: another app that shares, a link, and the widget. */
export function SystemPanel() {
  const { home, shared, asExtension } = useStore(system);
  const [link, setLink] = useState(`${standInLinks.scheme}://units?phrase=5+mi+to+km`);
  return (
    <>
      <Card>
        <SwitchRow
          label="With an iOS extension’s limits"
          value={asExtension}
          onChange={(value) => system.setState({ asExtension: value })}
        />
        <CardBlock>
          <Button
            variant="soft"
            label="Share files to the app"
            disabled={shared !== null}
            onPress={() => void share()}
          />
        </CardBlock>
        <CardBlock>
          <InputBox aria-label="Link" value={link} onChangeText={setLink} />
          <Button variant="soft" label="Open the link" onPress={() => openLink(link)} />
        </CardBlock>
      </Card>
      {home && (
        <Card>
          <Row
            title={`Widget: ${home.widget.title}`}
            subtitle={home.widget.message}
            onPress={() => openLink(home.widget.link)}
          />
          {home.widget.rows.map((row) => (
            <Row key={row.id} title={row.title} subtitle={row.detail} onPress={() => openLink(row.link)} />
          ))}
        </Card>
      )}
    </>
  );
}
