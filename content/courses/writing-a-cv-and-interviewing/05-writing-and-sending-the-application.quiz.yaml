- prompt: What should the middle of a cover letter contain?
  options:
  - Every line of your CV again
  - Your best evidence for this job
  - The story of your money troubles
  - Your full school history
  correctIndex: 1
  explanation: The letter connects a few strong facts with what the employer needs.
- prompt: Which subject line is best?
  options:
  - Application for Cashier, reference C4
  - Please read this, it is very urgent indeed
  - My CV
  - Good morning
  correctIndex: 0
  explanation: It tells the reader at once which vacancy the email concerns.
- prompt: You lack one desirable skill. What should the letter do?
  options:
  - Show the closest experience that you have
  - Open with an apology for it
  - Claim to have the skill
  - Argue that the skill is useless
  correctIndex: 0
  explanation: Related evidence gives the employer a reason to think that you will learn.
- prompt: Why write answers in a notes app before filling in an online form?
  options:
  - Employers can see your notes
  - The form will then be marked sooner
  - It removes the need to check them
  - They survive if the connection fails
  correctIndex: 3
  explanation: A dropped connection can wipe out whatever was typed into the page.
- prompt: An advert asks for applications by chat message. What should you send?
  options:
  - A greeting, then wait for a reply
  - A long voice note late at night
  - Several short messages, one after another
  - One full, polite message with your CV
  correctIndex: 3
  explanation: The employer gets everything needed in one place, as in an email.
