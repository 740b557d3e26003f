# Needs a device with the app installed; see docs/releasing.md.
appId: app.pachi.soroban
name: The first lesson opens and keeps its position
---
- launchApp:
    clearState: true
- assertVisible: '.*Start with the first lesson.*'
- tapOn: Start
- assertVisible:
    id: abacus-beam
- tapOn: Next
- stopApp
- launchApp
- tapOn:
    id: home-card-tutorials
- assertVisible: '.*Step 2 of.*'
