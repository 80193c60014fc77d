' Metoda bisekcji: szuka miejsca zerowego wielomianu w przedziale [a, b].
' Wejście: stopień, współczynniki od najwyższej potęgi, a, b, dokładność.
' Wyjście: miejsce zerowe albo BRAK, gdy na końcach nie ma zmiany znaku.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Function FindRootBisection(
        f As Func(Of Double, Double),
        a As Double, b As Double, epsilon As Double
    ) As Double?
        Dim leftSign As Integer = Math.Sign(f(a))
        Dim rightSign As Integer = Math.Sign(f(b))
        If leftSign = 0 OrElse rightSign = 0 Then
            Return If(leftSign = 0, a, b)
        End If
        If leftSign = rightSign Then
            Return Nothing
        End If
        ' Niezmiennik: f(a) i f(b) mają różne znaki.
        While b - a > 2 * epsilon
            Dim midpoint As Double = (a + b) / 2
            Dim sign As Integer = Math.Sign(f(midpoint))
            ' Środek równy końcowi oznacza, że przedziału nie da się skrócić.
            If sign = 0 OrElse midpoint = a OrElse midpoint = b Then
                Return midpoint
            End If
            If sign = leftSign Then
                a = midpoint
            Else
                b = midpoint
            End If
        End While
        Return (a + b) / 2
    End Function

    Function EvaluatePolynomial(coefficients As Double(), x As Double) As Double
        Dim value As Double = 0.0
        For Each coefficient As Double In coefficients
            value = value * x + coefficient
        Next
        Return value
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Double() =
            Array.ConvertAll(tokens, Function(token) Double.Parse(token))
        Dim coefficients As Double() = numbers.Skip(1).SkipLast(3).ToArray()
        Dim a As Double = numbers(numbers.Length - 3)
        Dim b As Double = numbers(numbers.Length - 2)
        Dim epsilon As Double = numbers(numbers.Length - 1)
        Dim root As Double? = FindRootBisection(
            Function(x) EvaluatePolynomial(coefficients, x), a, b, epsilon)
        Console.WriteLine(If(root?.ToString("F10"), "BRAK"))
    End Sub
End Module
