- prompt: Which is the most useful way to begin a correction?
  options:
  - You never pay attention to anything
  - Your attitude is poor
  - Two orders went out unsigned today
  - Some people here are lazy
  correctIndex: 2
  explanation: A specific fact can be discussed and changed, while a label invites a quarrel.
- prompt: Why ask for the worker's side before deciding what to do?
  options:
  - The right remedy depends on the cause
  - It makes a punishment unnecessary
  - It moves the blame to someone else
  - It saves keeping any record
  correctIndex: 0
  explanation: A missing skill, a broken tool and a lack of effort need different responses.
- prompt: Riders get a bonus only for the number of deliveries. What is the likely danger?
  options:
  - They will refuse short trips
  - They will check parcels too slowly
  - They will work fewer hours
  - They will rush and take risks
  correctIndex: 3
  explanation: People do more of what is rewarded and neglect what is not.
- prompt: Wages have been late for three months and effort is falling. What should the owner fix first?
  options:
  - Paying on the agreed day
  - Naming a worker of the month
  - Giving an inspiring speech
  - Writing stricter rules
  correctIndex: 0
  explanation: Praise and prizes mean little while the basic agreement is being broken.
- prompt: One worker keeps leaving early. Where and when should you raise it?
  options:
  - At a meeting of all the staff
  - In front of customers
  - Privately, this week
  - At the end of the year
  correctIndex: 2
  explanation: A prompt private talk reaches the right person without shaming anyone.
