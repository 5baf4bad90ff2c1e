export const writes = {
  noAnswer: "No answer came from the server. Try again.",
  earlierArrived: "Your earlier try did arrive. Check it before you send this one.",
  notMade: "Your last change wasn't made. %{reason}",
  unknown: "No answer came to your last change. Check whether it was made.",
};
