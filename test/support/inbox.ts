async function mailTo(server, email) {
  const { mails } = await (await fetch(`${server.url}/dev/inbox`)).json();
  return mails.filter(({ to }) => to === email);
}

export async function latestCode(server, email) {
  const [mail] = await mailTo(server, email);
  return /\d{6}/.exec(mail.subject)[0];
}
