import java.io.IOException;
import java.io.OutputStream;
import java.nio.file.Files;
import java.nio.file.Path;
import javax.tools.JavaCompiler;
import javax.tools.ToolProvider;

/**
 * Compiles Main.java in each given directory and writes javac.log beside it.
 * One javac command cannot, because all the classes have the same name.
 */
public class BatchCompiler {
    public static void main(String[] directories) throws IOException {
        JavaCompiler compiler = ToolProvider.getSystemJavaCompiler();
        for (String directory : directories) {
            Path logFile = Path.of(directory, "javac.log");
            String sourceFile = Path.of(directory, "Main.java").toString();
            try (OutputStream log = Files.newOutputStream(logFile)) {
                compiler.run(null, log, log, "-Xlint:all,-serial", "-Werror",
                             "-proc:none", "-encoding", "UTF-8", "-cp",
                             directory, sourceFile);
            }
        }
    }
}
