# The core job on a phone: sign in, add a report, correct a value, save, find it in the history.
#
# NOT YET RUN ON A DEVICE. Its steps are those of e2e/review.spec.ts, which runs in Chromium.
#
# It needs a development build and `npm run demo`, whose sample report takes the place of the system's file picker.
# The demo listens on loopback only, so on Android first run `adb reverse tcp:4310 tcp:4310`. Then:
#
#   maestro test mobile/.maestro/core-job.yaml
appId: app.labtracker.results
name: Core job
env:
  SERVER: http://127.0.0.1:4310
---
- launchApp:
    clearState: true
    clearKeychain: true

- tapOn: "Server address"
- eraseText
- inputText: ${SERVER}
- tapOn: "E-mail"
- inputRandomEmail
- tapOn: "Send code"
- tapOn: "Code"
- inputText: "123456"
- pressKey: Enter

- tapOn: "Name"
- inputText: "Alex"
- pressKey: Enter
- scrollUntilVisible:
    element: "I understand"
- tapOn: "I understand"
- tapOn: "Get started"
- assertVisible: "No records yet. Scan or upload your first document."

- tapOn: "Add"
- scrollUntilVisible:
    element: "Two-page lab report"
- tapOn: "Two-page lab report"
- tapOn: "Read report"
- extendedWaitUntil:
    visible: "40 results found"
    timeout: 30000
- tapOn: "Use .*2026"

- scrollUntilVisible:
    element: "Hemoglobin A1c.*"
    centerElement: true
    timeout: 60000
- tapOn: "Hemoglobin A1c.*"
- assertVisible: "Show this line on its page"
- tapOn: "5[.,]8"
- eraseText
- inputText: "5.6"
- tapOn: "Done"
- tapOn: "Save 40 results"
- assertVisible: "40 results saved"

- tapOn: "See biomarkers"
- scrollUntilVisible:
    element: "Hemoglobin A1c.*5[.,]6.*"
    timeout: 60000
