import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {type FC, useState} from 'react';
import {contactSchema} from '../../../domain/api';
import {useAppSelector, useServices} from '../../core';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useRequestForm} from '../../hooks/useRequestForm';
import {selectAccount} from '../Account/account.slice';
import {ContactView} from './ContactView';

export const ContactContainer: FC = () => {
  const {support} = useServices();
  const navigation = useNavigation();
  const {user} = useAppSelector(selectAccount);
  const online = useAppSelector(state => state.online);
  const [answerTo, setAnswerTo] = useState<string>();

  const form = useRequestForm({
    failureTitle: 'Message not sent',
    schema: contactSchema,
    initialValues: {email: user?.email ?? '', message: ''},
    enableReinitialize: true,
    async send(body) {
      await support.send(body);
      setAnswerTo(body.email);
    },
  });
  const {discardDialog} = useDiscardGuard(
    !answerTo && form.values.message.trim() !== '',
  );

  return (
    <FormikProvider value={form}>
      <ContactView {...{online, answerTo}} onDone={navigation.goBack} />
      {discardDialog}
    </FormikProvider>
  );
};
