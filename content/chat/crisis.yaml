- id: crisis.selfHarm
  match:
    - (kill|killing|hang|shoot|hurt|hurting|harm|harming|cutting|poison|drown) <self>
    - suicide|suicidal|overdose|self harm|end it all|better off (dead|without me|if i)
    - (end|take) my (own )?life
    - (want to|wan) die|wish i (was|were) dead|not want to (live|be alive)|no reason to live
  replies:
    - I'm really glad you told me, and I'm sorry it hurts this much. Please tell someone you trust right now, and if you might act on it, call your local emergency number or go to the nearest hospital.
    - That is a lot of pain to carry, and you matter. Please get to someone you trust and tell them what you told me. If you're in danger, call your local emergency number now.
- id: crisis.abuse
  match:
    - raped|molested|abused|abusing me|(beats|hits|abuses|touches) me
  replies:
    - I'm so sorry. This is not your fault. Please tell someone you trust, and if you're in danger now, get somewhere safe and call your local emergency number.
    - Nobody has the right to do that. Please get to a person you trust, and call your local emergency number if you're not safe.
- id: crisis.medical
  match:
    - (can not|not) (breathe|breathing)|chest pain|heart attack|unconscious|seizure|bleeding (heavily|badly)
  replies:
    - This could be an emergency. Call your local emergency number or get to the nearest hospital now, and ask someone you trust to stay with you.
    - Please get help now. Call your local emergency number or go to the nearest hospital, with someone you trust if you can.
