- prompt: What does an interviewer want from "Tell me about yourself"?
  options:
  - Your life story from birth
  - A description of your family
  - A short account of why you suit the job
  - A reading of your whole CV from the top
  correctIndex: 2
  explanation: The question invites you to connect your experience with the post.
- prompt: Which is the best answer to "Why do you want to work here?"
  options:
  - I saw how carefully your team explains repairs
  - I need money and will do anything
  - You are the greatest firm in the world
  - My friend told me to come
  correctIndex: 0
  explanation: It shows that you have learnt something real about this employer.
- prompt: An interview is at 9:00. Travel takes 45 minutes, you allow 30 for delays and want to be 15 early. When should you leave?
  options:
  - '8:00'
  - '8:15'
  - '7:45'
  - '7:30'
  correctIndex: 3
  explanation: You need 45 + 30 + 15 = 90 minutes.
- prompt: What is the best way to prepare your answers?
  options:
  - Learn full sentences by heart
  - Practise aloud from a few key words
  - Copy model answers from a website
  - Think them through silently just once
  correctIndex: 1
  explanation: You remember the points and still speak naturally.
- prompt: Your bus breaks down and you will be late. What should you do?
  options:
  - Hurry and explain when you arrive
  - Go home and write next week
  - Arrive and say nothing about it
  - Ring the employer straight away
  correctIndex: 3
  explanation: An early warning shows the reliability that they are looking for.
