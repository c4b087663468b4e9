export interface Login {
  email: string;
  password: string;
  displayName: string;
}

const password = 'lapbeam-dev';

/** The accounts that `npm run dev` puts in the development database. */
export const TEST_LOGINS: Login[] = [
  {email: 'mara@lapbeam.test', password, displayName: 'Mara Velden'},
  {email: 'ruben@lapbeam.test', password, displayName: 'Ruben Halvik'},
];
