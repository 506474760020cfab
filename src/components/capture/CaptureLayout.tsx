import type {PropsWithChildren} from 'react';
import {ThemeProvider} from 'styled-components/native';

import type {CaptureFlow} from '@/hooks/useCaptureFlow';
import {PositionEditorSheet} from '@/modals/PositionEditorSheet';
import {darkTheme} from '@/theme/themes';

import {ScreenLayout} from '../ScreenLayout';

/** The root of Scan and Gallery. Like a camera app, it is dark in both themes. */
export function CaptureLayout({
  flow,
  children,
}: PropsWithChildren<{flow: CaptureFlow}>) {
  return (
    <ThemeProvider theme={darkTheme}>
      <ScreenLayout>
        {children}
        <PositionEditorSheet {...flow.positionEditorProps} />
      </ScreenLayout>
    </ThemeProvider>
  );
}
