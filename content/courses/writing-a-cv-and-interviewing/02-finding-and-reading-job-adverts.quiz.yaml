- prompt: An advert says, "Driving licence an advantage." You have none but meet everything else. What should you do?
  options:
  - Wait until you have a licence
  - Apply with the evidence that you have
  - Say that you have a licence
  - Ask them to rewrite the advertisement first
  correctIndex: 1
  explanation: The wording shows that the licence is desirable and not essential.
- prompt: Which is the clearest sign of a false job offer?
  options:
  - You must attend an interview
  - You must name two referees
  - You must pay to secure the post
  - You must apply by a set date
  correctIndex: 2
  explanation: Honest employers do not sell their jobs.
- prompt: Which request is most likely to bring a useful lead?
  options:
  - Do you know a garage that needs a trainee?
  - Can you find me any job at all?
  - Will you remember me some time?
  - Why is nobody hiring these days?
  correctIndex: 0
  explanation: A specific request helps the listener to think of particular people.
- prompt: How should you check an offer that claims to come from a well known company?
  options:
  - Ring the number given in the message
  - See whether the logo looks right
  - Ask the sender whether it is really true
  - Ring a number that you found yourself
  correctIndex: 3
  explanation: Contact details inside a false message lead back to the fraudster.
- prompt: An agent offering work abroad says that he will keep your passport and that a tourist visa will do. What does this suggest?
  options:
  - The job will start sooner
  - The agent is well organised
  - This is the usual arrangement
  - You could be trapped, so refuse
  correctIndex: 3
  explanation: Without your passport and the right to work, you would be in his power.
