import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Providers } from '@/components/Providers';

/** Renders with the theme and the hosts that sheets, dialogs and toasts need. */
export const renderInApp = (element: ReactElement) => render(element, { wrapper: Providers });
