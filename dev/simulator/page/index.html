<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Smena event simulator</title>
        <style>
            body {
                max-width: 960px;
                margin: 24px auto;
                padding: 0 16px;
                font: 15px/1.4 system-ui;
            }
            main {
                display: grid;
                grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
                gap: 16px;
            }
            section {
                padding: 0 16px 16px;
                border: 1px solid #8886;
                border-radius: 12px;
            }
            h2 {
                font-size: 17px;
            }
            button,
            select {
                display: block;
                width: 100%;
                min-height: 44px;
                margin: 4px 0 8px;
                padding: 8px 12px;
                font: inherit;
                text-align: left;
            }
            #tray:empty::after,
            #pushes:empty::after {
                content: 'Nothing yet.';
            }
        </style>
    </head>
    <body>
        <h1>Event simulator</h1>
        <p>Keep <a href="/" target="smena">the app</a> open in another tab or window of this browser.</p>
        <main>
            <section>
                <h2>Employees</h2>
                <label for="employee">Employee</label
                ><select id="employee"></select>
                <div id="actions"></div>
                <output id="result"></output>
            </section>
            <section>
                <h2>Device</h2>
                <label for="biometrics">Biometrics</label>
                <select id="biometrics" data-device-state>
                    <option value="pass">Pass</option>
                    <option value="fail">Fail</option>
                    <option value="none">No sensor</option>
                </select>
                <label for="notificationPermission">Notification permission</label>
                <select id="notificationPermission" data-device-state>
                    <option value="granted">Granted</option>
                    <option value="denied">Denied</option>
                </select>
                <label for="fontScale">Text size (reload the app)</label>
                <select id="fontScale" data-device-state>
                    <option value="1">100%</option>
                    <option value="1.5">150%</option>
                    <option value="2">200%</option>
                </select>
                <label for="cameraPermission">Camera permission</label>
                <select id="cameraPermission" data-device-state>
                    <option value="granted">Granted</option>
                    <option value="denied">Denied</option>
                </select>
                <button id="emit-push">Emit a push about the chosen employee</button>
            </section>
            <section>
                <h2>System notifications</h2>
                <div id="tray"></div>
            </section>
            <section>
                <h2>Pushes to the company backend</h2>
                <div id="pushes"></div>
            </section>
        </main>
        <script type="module" src="main.js"></script>
    </body>
</html>
