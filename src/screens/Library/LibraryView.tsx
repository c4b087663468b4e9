import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, CardHeading, Screen, Segmented} from '../../components';
import {space, useLayout} from '../../utils';
import {LinkCard} from './LinkCard';
import {LIBRARY_KINDS, type LibraryKind, SHELVES} from './shelves';

interface LibraryViewProps {
  /** The shelf to show where there is room for only one. */
  kind: LibraryKind;
  inbox: ReactNode;
  Shelf: FC<PropsWithChildren<{kind: LibraryKind}>>;
  onKind: (kind: LibraryKind) => void;
  onImport: () => void;
}

const THREE_SHELVES_FROM = 1120;
const OPTIONS = LIBRARY_KINDS.map(value => ({
  value,
  label: SHELVES[value].title,
}));

export const LibraryView: FC<LibraryViewProps> = ({
  kind,
  inbox,
  Shelf,
  onKind,
  onImport,
}) =>
  useLayout().width < THREE_SHELVES_FROM ? (
    <Screen title="Library">
      {inbox}
      <Card style={styles.tall}>
        <Segmented
          label="Show"
          options={OPTIONS}
          value={kind}
          onChange={onKind}
        />
        <Shelf key={kind} kind={kind}>
          <Button
            variant="outline"
            icon="file-import-outline"
            label="Import"
            onPress={onImport}
          />
        </Shelf>
      </Card>
    </Screen>
  ) : (
    <Screen title="Library" fullWidth>
      <View style={styles.columns}>
        <View style={styles.column}>{inbox}</View>
        <View style={styles.column}>
          <LinkCard
            icon="file-import-outline"
            title="Import"
            detail="A roster from a spreadsheet, or a workout from MyFreelap"
            onPress={onImport}
          />
        </View>
      </View>
      <View style={[styles.columns, styles.tall]}>
        {OPTIONS.map(({value, label}) => (
          <Card key={value} style={styles.column}>
            <CardHeading title={label} />
            <Shelf kind={value} />
          </Card>
        ))}
      </View>
    </Screen>
  );

const styles = StyleSheet.create({
  tall: {flexGrow: 1},
  columns: {flexDirection: 'row', gap: space.xl},
  column: {flex: 1},
});
