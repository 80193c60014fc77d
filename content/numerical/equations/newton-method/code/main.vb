' Metoda Newtona: przybliża miejsce zerowe wielomianu kolejnymi stycznymi.
' Wejście: stopień, współczynniki od najwyższej potęgi, start, dokładność.
' Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Const MaxIterations As Integer = 100

    Function FindRootNewton(
        f As Func(Of Double, Double), derivative As Func(Of Double, Double),
        x As Double, epsilon As Double
    ) As Double?
        For i As Integer = 1 To MaxIterations
            Dim value As Double = f(x)
            If value = 0 Then
                Return x
            End If
            Dim slope As Double = derivative(x)
            ' Pozioma styczna nie przecina osi, a pionowa dałaby zerowy krok.
            If slope = 0 OrElse Not Double.IsFinite(slope) Then
                Return Nothing
            End If
            Dim newtonStep As Double = value / slope
            x -= newtonStep
            If Math.Abs(newtonStep) <= epsilon Then
                Return x
            End If
        Next
        Return Nothing
    End Function

    Function EvaluatePolynomial(coefficients As Double(), x As Double) As Double
        Dim value As Double = 0.0
        For Each coefficient As Double In coefficients
            value = value * x + coefficient
        Next
        Return value
    End Function

    Function EvaluateDerivative(coefficients As Double(), x As Double) As Double
        Dim degree As Integer = coefficients.Length - 1
        Dim slope As Double = 0.0
        For i As Integer = 0 To degree - 1
            slope = slope * x + (degree - i) * coefficients(i)
        Next
        Return slope
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Double() =
            Array.ConvertAll(tokens, Function(token) Double.Parse(token))
        Dim coefficients As Double() = numbers.Skip(1).SkipLast(2).ToArray()
        Dim start As Double = numbers(numbers.Length - 2)
        Dim epsilon As Double = numbers(numbers.Length - 1)
        Dim root As Double? = FindRootNewton(
            Function(x) EvaluatePolynomial(coefficients, x),
            Function(x) EvaluateDerivative(coefficients, x),
            start, epsilon)
        Console.WriteLine(If(root?.ToString("F10"), "BRAK"))
    End Sub
End Module
