import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { PreviewMenu } from './PreviewMenu';
import { previewServices } from './preview-services';

registerRootComponent(function Preview() {
  return (
    <>
      <App services={previewServices} />
      <PreviewMenu />
    </>
  );
});
