title: Writing a CV and interviewing
category: other
order: 3
summary: Show what you can do in a clear CV, apply safely and answer interview questions well.
icon: briefcase-outline
cover: slate
keywords: [resume, jobs, careers]
