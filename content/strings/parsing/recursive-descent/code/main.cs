// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
using System;
using System.Globalization;

class ExpressionException : Exception
{
    public int Index { get; }

    public ExpressionException(int index)
        : base($"invalid expression at index {index}")
    {
        Index = index;
    }
}

class RecursiveDescentParser
{
    readonly string text;
    int index; // Pierwszy nieprzeczytany znak.

    public RecursiveDescentParser(string text)
    {
        this.text = text;
    }

    public double EvaluateText()
    {
        double value = ParseExpression();
        if (index < text.Length)
        {
            throw new ExpressionException(index);
        }
        return value;
    }

    double ParseExpression()
    {
        // Pętla zamiast rekurencji daje łączność lewostronną.
        double value = ParseTerm();
        while (true)
        {
            if (AcceptSymbol('+'))
            {
                value += ParseTerm();
            }
            else if (AcceptSymbol('-'))
            {
                value -= ParseTerm();
            }
            else
            {
                return value;
            }
        }
    }

    double ParseTerm()
    {
        double value = ParseFactor();
        while (true)
        {
            if (AcceptSymbol('*'))
            {
                value *= ParseFactor();
            }
            else if (AcceptSymbol('/'))
            {
                int operatorIndex = index - 1;
                double divisor = ParseFactor();
                if (divisor == 0)
                {
                    throw new ExpressionException(operatorIndex);
                }
                value /= divisor;
            }
            else
            {
                return value;
            }
        }
    }

    double ParseFactor()
    {
        if (AcceptSymbol('-'))
        {
            return -ParseFactor();
        }
        if (AcceptSymbol('('))
        {
            double value = ParseExpression();
            if (!AcceptSymbol(')'))
            {
                throw new ExpressionException(index);
            }
            return value;
        }
        return ParseNumber();
    }

    double ParseNumber()
    {
        int start = index;
        while (char.IsAsciiDigit(PeekSymbol()))
        {
            index++;
        }
        if (index == start)
        {
            throw new ExpressionException(start);
        }
        return double.Parse(text.Substring(start, index - start));
    }

    bool AcceptSymbol(char expected)
    {
        // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
        while (PeekSymbol() == ' ')
        {
            index++;
        }
        if (PeekSymbol() != expected)
        {
            return false;
        }
        index++;
        return true;
    }

    char PeekSymbol()
    {
        return index < text.Length ? text[index] : '\0';
    }
}

static class Program
{
    static void Main()
    {
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture;
        int queryCount = int.Parse(Console.ReadLine() ?? "");
        for (int i = 0; i < queryCount; i++)
        {
            var parser = new RecursiveDescentParser(Console.ReadLine() ?? "");
            try
            {
                Console.WriteLine($"{parser.EvaluateText():F4}");
            }
            catch (ExpressionException error)
            {
                Console.WriteLine($"BRAK {error.Index}");
            }
        }
    }
}
