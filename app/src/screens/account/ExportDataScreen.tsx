import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../../components/common/Icon';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { StateMessage } from '../../components/common/StateMessage';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { shareFile } from '../../services/files/shareFile';
import { useColors } from '../../theme/theme';

/** A career of rounds is several megabytes. */
const PATIENTLY = { timeoutMs: 120_000 };

interface RowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Without one, the row exports everything. */
  sheet?: 'rounds' | 'holes';
}

function ExportRow({ sheet, ...row }: RowProps): ReactNode {
  const [{ api, outbox }, { secondary }] = [useAccount(), useColors()];
  const download = useAction(async () => {
    await outbox.flush();
    if (sheet) {
      const { csv } = await api('GET /me/export/:sheet', { params: { sheet } }, PATIENTLY);
      return shareFile(`parlark-${sheet}.csv`, 'text/csv', csv);
    }
    return shareFile('parlark.json', 'application/json', JSON.stringify(await api('GET /me/export', {}, PATIENTLY)));
  });
  if (download.isPending)
    return <MenuRow {...row} end={<ActivityIndicator aria-label="Exporting" color={secondary} />} />;
  return <MenuRow {...row} end={<Icon name="download" />} onPress={() => download.mutate()} />;
}

export function ExportDataScreen(): ReactNode {
  return (
    <Page header={<PageHeader title="Export your data" />}>
      <StateMessage
        icon="download"
        title="Your golf is yours"
        detail="Take a copy whenever you like. It’s free, with or without Pro."
      />
      <Panel flush>
        <ExportRow icon="file-document-outline" title="Everything" detail="JSON: all that we hold on you" />
        <ExportRow icon="table" title="Rounds" detail="CSV: a row for each round" sheet="rounds" />
        <ExportRow icon="table" title="Holes" detail="CSV: a row for each hole played" sheet="holes" />
      </Panel>
    </Page>
  );
}
