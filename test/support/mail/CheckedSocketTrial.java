import expo.modules.mailsocket.CheckedSocket;
import java.io.IOException;

/** Runs the steps given after a host and port: "tls", "read", or a line to send. Prints what it reads. */
public class CheckedSocketTrial {
  public static void main(String[] args) throws IOException {
    CheckedSocket socket = new CheckedSocket(args[0], Integer.parseInt(args[1]));
    try {
      for (int i = 2; i < args.length; i++) {
        if (args[i].equals("tls")) socket.startTls();
        else if (args[i].equals("read")) System.out.print(new String(socket.read()));
        else socket.write((args[i] + "\r\n").getBytes());
      }
    } catch (IOException error) {
      System.out.println(error);
    } finally {
      socket.close();
    }
  }
}
