import java.io.ByteArrayInputStream;
import java.io.ByteArrayOutputStream;
import java.io.PrintStream;
import java.net.URL;
import java.net.URLClassLoader;
import java.nio.charset.StandardCharsets;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Locale;

/** Runs ./Main.class on 0.in, 1.in, ... and writes 0.out, 1.out, ... */
public class CaseHost {
    /** A new class loader gives each run fresh static fields. */
    private static byte[] runProgram(byte[] input) throws Exception {
        var output = new ByteArrayOutputStream();
        System.setIn(new ByteArrayInputStream(input));
        System.setOut(new PrintStream(output, true, StandardCharsets.UTF_8));
        URL[] classPath = {Path.of("").toUri().toURL()};
        ClassLoader parent = ClassLoader.getPlatformClassLoader();
        try (var loader = new URLClassLoader(classPath, parent)) {
            loader.loadClass("Main")
                .getMethod("main", String[].class)
                .invoke(null, (Object) new String[0]);
        }
        return output.toByteArray();
    }

    public static void main(String[] args) throws Exception {
        Locale initialLocale = Locale.getDefault();
        for (int index = 0; Files.exists(Path.of(index + ".in")); index++) {
            Locale.setDefault(initialLocale);
            byte[] input = Files.readAllBytes(Path.of(index + ".in"));
            Files.write(Path.of(index + ".out"), runProgram(input));
        }
    }
}
