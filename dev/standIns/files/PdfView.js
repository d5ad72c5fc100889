import { useEffect, useRef } from 'react';
import { useStableCallback } from '../../../src/hooks/useStableCallback';
import { renderPdfPages } from './pdfPages';

const PdfView = ({ uri, onError }) => {
    const containerRef = useRef(null);
    const handleError = useStableCallback(onError);
    useEffect(() => {
        fetch(uri)
            .then(async (response) => renderPdfPages(await response.blob()))
            .then((canvases) => containerRef.current?.replaceChildren(...canvases), handleError);
    }, [uri, handleError]);
    return (
        <div tabIndex={0} className="absolute inset-0 overflow-auto">
            <div
                ref={containerRef}
                className="mx-auto grid max-w-[820px] gap-3 p-3 *:w-full *:border *:border-border"
            />
        </div>
    );
};

export default PdfView;
