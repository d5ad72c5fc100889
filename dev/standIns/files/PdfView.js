import { useEffect, useRef } from 'react';
import { useStableCallback } from '../../../src/hooks/useStableCallback';
import { renderPdfPages } from './pdfPages';

// A browser scales an image down more smoothly than a canvas.
const convertToImage = (canvas) => Object.assign(new Image(), { src: canvas.toDataURL(), alt: canvas.ariaLabel });

const PdfView = ({ uri, onError }) => {
    const containerRef = useRef(null);
    const handleError = useStableCallback(onError);
    useEffect(() => {
        fetch(uri)
            .then(async (response) => renderPdfPages(await response.blob()))
            .then((canvases) => containerRef.current?.replaceChildren(...canvases.map(convertToImage)), handleError);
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
