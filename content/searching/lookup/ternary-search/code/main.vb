' Wyszukiwanie ternarne: minimum funkcji na przykładzie trasy ratownika.
' Wejście: odległości na lądzie, w wodzie i wzdłuż brzegu, dwie prędkości.
' Wyjście: najlepsze miejsce wejścia do wody i czas dotarcia do celu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    ' Stała liczba iteracji kończy pętlę niezależnie od zaokrągleń.
    Const IterationCount As Integer = 100

    Function TernarySearch(objective As Func(Of Double, Double),
                           left As Double, right As Double) As Double
        For i As Integer = 1 To IterationCount
            Dim p As Double = left + (right - left) / 3
            Dim q As Double = right - (right - left) / 3
            ' Minimum nie leży za punktem o większej wartości.
            If objective(p) < objective(q) Then
                right = q
            Else
                left = p
            End If
        Next
        Return (left + right) / 2
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim land As Double = Double.Parse(tokens(0))
        Dim water As Double = Double.Parse(tokens(1))
        Dim shore As Double = Double.Parse(tokens(2))
        Dim runSpeed As Double = Double.Parse(tokens(3))
        Dim swimSpeed As Double = Double.Parse(tokens(4))

        Dim computeTime As Func(Of Double, Double) =
            Function(x) Double.Hypot(land, x) / runSpeed +
                        Double.Hypot(water, shore - x) / swimSpeed
        Dim bestX As Double = TernarySearch(computeTime, 0, shore)

        Console.WriteLine($"{bestX:F2} {computeTime(bestX):F2}")
    End Sub
End Module
