' Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
' Wejście: n (co najmniej 1), a potem n liczb.
' Wyjście: największa suma, a pod nią indeksy końców fragmentu.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization

Module Program
    ' Tablica values nie może być pusta.
    Function FindMaximumSubarray(
        values As Integer()
    ) As (Sum As Long, Left As Integer, Right As Integer)
        Dim best = (Sum:=CLng(values(0)), Left:=0, Right:=0)
        ' Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
        Dim currentSum As Long = values(0)
        Dim start As Integer = 0
        For i As Integer = 1 To values.Length - 1
            ' Przedłużać opłaca się tylko fragment o dodatniej sumie.
            If currentSum > 0 Then
                currentSum += values(i)
            Else
                currentSum = values(i)
                start = i
            End If
            If currentSum > best.Sum Then
                best = (currentSum, start, i)
            End If
        Next
        Return best
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        Dim best = FindMaximumSubarray(values)

        Console.WriteLine(best.Sum)
        Console.WriteLine($"{best.Left} {best.Right}")
    End Sub
End Module
