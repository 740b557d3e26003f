# Needs a device with the app installed; see docs/releasing.md.
appId: app.pachi.soroban
name: The chosen theme survives a restart
---
- launchApp:
    clearState: true
- tapOn:
    id: tab-settings
- scrollUntilVisible:
    element: Sakura
- tapOn: Sakura
- stopApp
- launchApp
- tapOn:
    id: tab-settings
- scrollUntilVisible:
    element: Sakura
- assertVisible:
    text: Sakura
    checked: true
