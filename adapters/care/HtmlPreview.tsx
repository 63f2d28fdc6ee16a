import { WebView } from 'react-native-webview';
import type { HtmlPreviewProps } from '../../types/dependencies/care';

/** The library opens a URL outside this list in the system browser, so all URLs must reach the check below. */
const ORIGIN_WHITELIST = ['*'];

const isInlineDocument = ({ url }: { url: string }) => url === 'about:blank';

/** The document's Content-Security-Policy blocks subresources; this view blocks scripts and navigation. */
export const HtmlPreview = ({ html, label }: HtmlPreviewProps) => (
  <WebView
    source={{ html }}
    accessibilityLabel={label}
    javaScriptEnabled={false}
    originWhitelist={ORIGIN_WHITELIST}
    onShouldStartLoadWithRequest={isInlineDocument}
    incognito
    cacheEnabled={false}
    allowFileAccess={false}
    allowsLinkPreview={false}
    dataDetectorTypes={['none']}
  />
);
