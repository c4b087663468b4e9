import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Notice} from '../feedback/Notice';

/** Why the surrounding Formik form could not be sent, which its `status` holds. */
export const FormProblem: FC = () => {
  const {status} = useFormikContext();
  return typeof status === 'string' && <Notice error message={status} />;
};
