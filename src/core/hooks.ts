import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {Services} from '../services/createServices';
import type {RootState} from './rootReducer';
import type {AppStore} from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs a CoreProvider above it');
  }
  return services;
}
