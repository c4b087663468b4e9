import type {FC} from 'react';
import {countOf} from '../../../domain/format';
import {Button, Dialog, Text} from '../../components';

export interface GuestData {
  recordCount: number;
  /** Of the account that would take it. */
  email: string;
}

interface GuestDataDialogProps {
  data?: GuestData;
  onAnswer: (move: boolean) => void;
}

// Neither answer is safe to assume, so a stray tap beside the dialog gives none.
const stayOpen = (): void => {};

export const GuestDataDialog: FC<GuestDataDialogProps> = ({data, onAnswer}) => (
  <Dialog
    visible={data !== undefined}
    title="Bring your data along?"
    onClose={stayOpen}
    actions={
      <>
        <Button
          grow
          variant="outline"
          label="Leave it out"
          onPress={() => onAnswer(false)}
        />
        <Button grow label="Move it in" onPress={() => onAnswer(true)} />
      </>
    }>
    {data && (
      <Text color="quiet">
        Without an account, you saved {countOf(data.recordCount, 'item')} under
        Workouts and Library. Move that data in, and it syncs to {data.email}.
      </Text>
    )}
    <Text color="quiet">
      Left out, it stays on this device and shows again when you sign out.
    </Text>
  </Dialog>
);
