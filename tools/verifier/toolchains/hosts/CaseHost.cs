using System;
using System.Globalization;
using System.IO;
using System.Runtime.Loader;

// Runs ./main.dll on 0.in, 1.in, ... and writes 0.out, 1.out, ...
static class CaseHost
{
    // A new load context gives each run fresh static fields.
    static int RunProgram()
    {
        var entryPoint = new AssemblyLoadContext(null)
                             .LoadFromAssemblyPath(Path.GetFullPath("main.dll"))
                             .EntryPoint;
        bool takesArguments = entryPoint.GetParameters().Length > 0;
        object[] arguments = takesArguments ? [Array.Empty<string>()] : [];
        object result = entryPoint.Invoke(null, arguments);
        return result is int exitCode ? exitCode : Environment.ExitCode;
    }

    static void Main()
    {
        var initialCulture = CultureInfo.CurrentCulture;
        for (int index = 0; File.Exists($"{index}.in"); index++)
        {
            CultureInfo.CurrentCulture = initialCulture;
            // A null provider follows the current culture, as the console does.
            var output = new StringWriter(formatProvider: null);
            Console.SetIn(new StringReader(File.ReadAllText($"{index}.in")));
            Console.SetOut(output);
            if (RunProgram() == 0)
            {
                File.WriteAllText($"{index}.out", output.ToString());
            }
        }
    }
}
