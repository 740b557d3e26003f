# Needs a device with the app installed; see docs/releasing.md.
appId: app.pachi.soroban
name: A Relax session of five correct answers reaches the summary
---
- launchApp:
    clearState: true
- scrollUntilVisible:
    element:
      id: home-card-relax
- tapOn:
    id: home-card-relax
- tapOn: Addition
- tapOn: Level 1
- tapOn: 5 problems
- tapOn: Start
- repeat:
    times: 5
    commands:
      - copyTextFrom:
          id: problem-text
      - evalScript: ${output.operands = maestro.copiedText.match(/[0-9]/g)}
      - evalScript: ${output.sum = Number(output.operands[0]) + Number(output.operands[1])}
      - runFlow:
          when:
            true: ${output.sum >= 10}
          commands:
            - tapOn:
                id: bead-1-earth-0
      - runFlow:
          when:
            true: ${output.sum % 10 >= 5}
          commands:
            - tapOn:
                id: bead-0-heaven
      - runFlow:
          when:
            true: ${output.sum % 5 > 0}
          commands:
            - tapOn:
                id: bead-0-earth-${output.sum % 5 - 1}
      - tapOn: Check
      - waitForAnimationToEnd
- assertVisible: Go again
- assertVisible: '.*100%.*'
