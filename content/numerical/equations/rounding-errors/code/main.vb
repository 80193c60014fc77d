' Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
' Wejście: n, a potem n liczb rzeczywistych.
' Wyjście: zwykła suma, a pod nią suma Kahana.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function ComputeKahanSum(values As Double()) As Double
        Dim sum As Double = 0.0
        Dim compensation As Double = 0.0
        For Each value As Double In values
            Dim term As Double = value + compensation
            Dim nextSum As Double = sum + term
            ' W nawiasie jest to, o ile suma naprawdę urosła.
            compensation = term - (nextSum - sum)
            sum = nextSum
        Next
        Return sum
    End Function

    Function ComputeNaiveSum(values As Double()) As Double
        Dim sum As Double = 0.0
        For Each value As Double In values
            sum += value
        Next
        Return sum
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Double
        For i As Integer = 0 To count - 1
            values(i) = Double.Parse(tokens(i + 1))
        Next
        Console.WriteLine(ComputeNaiveSum(values).ToString("F6"))
        Console.WriteLine(ComputeKahanSum(values).ToString("F6"))
    End Sub
End Module
