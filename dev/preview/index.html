<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Smena</title>
        <link rel="stylesheet" href="/styles.css" />
        <style>
            html,
            body {
                height: 100%;
                overflow: hidden;
            }
            body {
                display: flex;
            }
            #root {
                display: flex;
                flex: 1;
                min-width: 0;
                overflow: clip;
            }
            input,
            textarea {
                outline: none;
            }
            .system-banner {
                position: fixed;
                inset: 60px 12px auto;
                z-index: 20;
                width: min(360px, 100% - 24px);
                margin: auto;
                padding: 10px 14px;
                border-radius: 14px;
                background: #303036;
                color: white;
                font: 14px/1.35 system-ui;
                pointer-events: none;
            }
            @font-face {
                font-family: Feather;
                src: url(/fonts/Feather.ttf);
            }
            @font-face {
                font-family: Inter-Regular;
                src: url(/fonts/Inter-Regular.ttf);
            }
            @font-face {
                font-family: Inter-Medium;
                src: url(/fonts/Inter-Medium.ttf);
            }
            @font-face {
                font-family: Inter-SemiBold;
                src: url(/fonts/Inter-SemiBold.ttf);
            }
            @font-face {
                font-family: Inter-Bold;
                src: url(/fonts/Inter-Bold.ttf);
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/settings.js"></script>
        <script src="/app.js"></script>
    </body>
</html>
