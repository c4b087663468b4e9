import {type FC, useRef} from 'react';
import {type TextInput, View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  CardHeading,
  EmailField,
  EmptyState,
  FormProblem,
  FormTextField,
  Screen,
  SubmitButton,
} from '../../components';

interface ContactViewProps {
  online: boolean;
  /** The sender's address, once the message has gone. */
  answerTo?: string;
  onDone: () => void;
}

const TITLE = 'Contact us';

export const ContactView: FC<ContactViewProps> = ({
  online,
  answerTo,
  onDone,
}) => {
  const message = useRef<TextInput>(null);

  if (answerTo) {
    return (
      <Screen title={TITLE}>
        <Card>
          <EmptyState
            icon="check"
            title="Message sent"
            message={`Thank you. We will reply to ${answerTo}.`}>
            <Button label="Done" onPress={onDone} />
          </EmptyState>
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      actions={<SubmitButton grow icon="send" label="Send message" />}>
      {!online && (
        <Banner
          icon="cloud-off-outline"
          title="You are offline"
          message="Write now, and send when you are connected."
        />
      )}
      <Card>
        <CardHeading
          icon="lifebuoy"
          title="How can we help?"
          detail="We reply by e-mail."
        />
        <FormProblem />
        <View>
          <EmailField label="Your e-mail" next={message} />
          <FormTextField
            ref={message}
            multiline
            name="message"
            label="Message"
            hint="Say what you did, and what you expected."
          />
        </View>
      </Card>
    </Screen>
  );
};
