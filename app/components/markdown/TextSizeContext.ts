import {createContext} from 'react';
import {DEFAULT_SETTINGS} from '../../domain/settings';

/** The body font size. A context, so that a reply has one store subscription for all its blocks. */
export const TextSizeContext = createContext(DEFAULT_SETTINGS.textSize);
