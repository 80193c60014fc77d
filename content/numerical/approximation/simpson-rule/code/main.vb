' Metoda Simpsona: przybliża całkę z funkcji e^(-x^2) od a do b.
' Wejście: granice a i b oraz liczba par pasków m >= 1.
' Wyjście: przybliżenie z dziewięcioma cyframi po kropce.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function IntegrateSimpson(
        f As Func(Of Double, Double),
        a As Double, b As Double, pairCount As Integer
    ) As Double
        Dim n As Integer = 2 * pairCount
        Dim h As Double = (b - a) / n
        Dim total As Double = f(a) + f(b)
        For i As Integer = 1 To n - 1
            ' Środek pary ma wagę 4, a punkt wspólny dwóch par 1 + 1.
            Dim weight As Integer = If(i Mod 2 = 1, 4, 2)
            total += weight * f(a + i * h)
        Next
        Return total * h / 3
    End Function

    Function EvaluateGaussian(x As Double) As Double
        Return Math.Exp(-x * x)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim a As Double = Double.Parse(tokens(0))
        Dim b As Double = Double.Parse(tokens(1))
        Dim pairCount As Integer = Integer.Parse(tokens(2))
        Dim integral As Double =
            IntegrateSimpson(AddressOf EvaluateGaussian, a, b, pairCount)
        Console.WriteLine(integral.ToString("F9"))
    End Sub
End Module
