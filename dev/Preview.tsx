import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { App } from '@/app/App';
import type { Device } from '@/device/device';

import { ControlPanel } from './ControlPanel';
import { controls, loadSampleFamily } from './controls';
import { previewDevice } from './previewDevice';
import { usePhone } from './standIns/phone';

const device: Device = {
  ...previewDevice,
  database: {
    ...previewDevice.database,
    async open() {
      await previewDevice.database.open();
      window.starhop = controls;
      if (usePhone.getState().nextStart === 'sample') void loadSampleFamily();
      usePhone.setState({ nextStart: null });
    },
  },
};

export function Preview(): ReactElement {
  return (
    <>
      <App device={device} />
      {createPortal(<ControlPanel />, document.body)}
    </>
  );
}
