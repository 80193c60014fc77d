' Metody prostokątów i trapezów: przybliżają całkę z wielomianu od a do b.
' Wejście: stopień, współczynniki od najwyższej potęgi, potem a, b i n >= 1.
' Wyjście: wynik dla n prostokątów środkowych, a niżej dla n trapezów.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function IntegrateMidpoint(
        f As Func(Of Double, Double), a As Double, b As Double, n As Integer
    ) As Double
        Dim h As Double = (b - a) / n
        Dim total As Double = 0.0
        For i As Integer = 0 To n - 1
            total += f(a + (i + 0.5) * h)
        Next
        Return total * h
    End Function

    Function IntegrateTrapezoid(
        f As Func(Of Double, Double), a As Double, b As Double, n As Integer
    ) As Double
        Dim h As Double = (b - a) / n
        ' Koniec przedziału należy do jednego trapezu, a inne punkty do dwóch.
        Dim total As Double = (f(a) + f(b)) / 2
        For i As Integer = 1 To n - 1
            total += f(a + i * h)
        Next
        Return total * h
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
        Dim degree As Integer = Integer.Parse(tokens(0))
        Dim coefficients(degree) As Double
        For i As Integer = 0 To degree
            coefficients(i) = Double.Parse(tokens(i + 1))
        Next
        Dim a As Double = Double.Parse(tokens(degree + 2))
        Dim b As Double = Double.Parse(tokens(degree + 3))
        Dim n As Integer = Integer.Parse(tokens(degree + 4))
        Dim f As Func(Of Double, Double) =
            Function(x) EvaluatePolynomial(coefficients, x)
        Console.WriteLine(IntegrateMidpoint(f, a, b, n).ToString("F6"))
        Console.WriteLine(IntegrateTrapezoid(f, a, b, n).ToString("F6"))
    End Sub
End Module
