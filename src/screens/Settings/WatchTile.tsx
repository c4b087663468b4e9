import {type FC, useState} from 'react';
import {Button, Dialog, SettingsTile, Text} from '../../components';

interface WatchTileProps {
  connected: boolean;
  onCheck: () => void;
}

export const WatchTile: FC<WatchTileProps> = ({connected, onCheck}) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <SettingsTile
        icon="watch"
        title="Watch"
        value={connected ? 'Connected' : 'Not found'}
        tone={connected ? 'good' : undefined}
        onPress={() => {
          onCheck();
          setOpen(true);
        }}
      />
      <Dialog
        visible={open}
        title={connected ? 'Your watch is connected' : 'No watch found'}
        onClose={close}
        actions={<Button grow label="Done" onPress={close} />}>
        {!connected && (
          <Text color="quiet">
            Pair a Wear OS watch with this phone, and keep it within Bluetooth
            range.
          </Text>
        )}
        <Text color="quiet">
          Install Lapbeam from the Play Store on the watch, and open it there
          when you time a session. It shows the latest lap and the best time,
          and buzzes at each new lap.
        </Text>
      </Dialog>
    </>
  );
};
