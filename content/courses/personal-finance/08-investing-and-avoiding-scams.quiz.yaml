- prompt: Which offer is most likely to be a scam?
  options:
  - A fund whose value may rise or fall
  - A government bill at the published rate
  - A guaranteed 15 per cent every month
  - A pension that your employer adds to
  correctIndex: 2
  explanation: Real investments cannot promise very high returns without risk.
- prompt: A friend has been paid twice by a scheme. What does this prove about its safety?
  options:
  - Nothing, as the money may be from new members
  - That it has a real business
  - That it has been licensed
  - That it will last another year
  correctIndex: 0
  explanation: Frauds make early payments on purpose, to attract more people.
- prompt: Which of these is the most diversified?
  options:
  - Shares in one large bank
  - A fund holding many firms and bonds
  - Three plots in the same village
  - Shares in the company that employs you
  correctIndex: 1
  explanation: Its parts are unlikely all to fail for the same reason.
- prompt: You owe a loan costing 10 per cent a month and have some spare money. What is usually best?
  options:
  - Repay the loan
  - Buy shares
  - Buy a bond
  - Join a property fund
  correctIndex: 0
  explanation: Repaying saves more interest than an honest investment is likely to earn.
- prompt: A site shows that your money has tripled, but demands a fee before you can withdraw. What should you do?
  options:
  - Pay the fee as quickly as possible
  - Offer to pay half of the fee
  - Pay nothing more and report it
  - Invest more to reach a higher level
  correctIndex: 2
  explanation: The balance on the screen is probably false, and the fee is a further theft.
