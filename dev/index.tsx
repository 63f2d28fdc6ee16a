import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { App } from '../App';
import type { PreviewServices } from './createPreviewServices';
import { Panel } from './panel/Panel';
import { preparePreview } from './preparePreview';
import { completeTextInputState } from './standIns/completeTextInputState';
import './preview.css';

completeTextInputState();
const preparation = preparePreview();

const Preview = () => {
  const [services, setServices] = useState<PreviewServices>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    preparation.then(setServices, (error: unknown) => setErrorMessage(String(error)));
  }, []);

  if (errorMessage) return <pre id="preview-error">{errorMessage}</pre>;
  if (!services) return null;
  return (
    <div className="preview">
      <main id="phone">
        <App services={services} />
      </main>
      <Panel services={services} />
    </div>
  );
};

registerRootComponent(Preview);
