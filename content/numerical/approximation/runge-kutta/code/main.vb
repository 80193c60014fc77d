' Metody Eulera i Rungego-Kutty: rozwiązują równanie y' = t - y.
' Wejście: chwile a i b, wartość y(a) oraz liczba kroków n >= 1.
' Wyjście: y(b) według metody Eulera, a niżej według RK4.
Option Strict On

Imports System
Imports System.Globalization

Delegate Function Derivative(t As Double, y As Double) As Double

Module Program
    Function SolveEuler(
        f As Derivative, a As Double, b As Double, y0 As Double, n As Integer
    ) As Double
        Dim h As Double = (b - a) / n
        Dim y As Double = y0
        For i As Integer = 0 To n - 1
            y += h * f(a + i * h, y)
        Next
        Return y
    End Function

    Function SolveRungeKutta(
        f As Derivative, a As Double, b As Double, y0 As Double, n As Integer
    ) As Double
        Dim h As Double = (b - a) / n
        Dim y As Double = y0
        For i As Integer = 0 To n - 1
            Dim t As Double = a + i * h
            ' Każda próba wychodzi z (t, y), z nachyleniem z poprzedniej próby.
            Dim k1 As Double = f(t, y)
            Dim k2 As Double = f(t + h / 2, y + k1 * h / 2)
            Dim k3 As Double = f(t + h / 2, y + k2 * h / 2)
            Dim k4 As Double = f(t + h, y + k3 * h)
            y += h * (k1 + 2 * k2 + 2 * k3 + k4) / 6
        Next
        Return y
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim a As Double = Double.Parse(tokens(0))
        Dim b As Double = Double.Parse(tokens(1))
        Dim y0 As Double = Double.Parse(tokens(2))
        Dim n As Integer = Integer.Parse(tokens(3))
        Dim f As Derivative = Function(t, y) t - y
        Console.WriteLine(SolveEuler(f, a, b, y0, n).ToString("F6"))
        Console.WriteLine(SolveRungeKutta(f, a, b, y0, n).ToString("F6"))
    End Sub
End Module
