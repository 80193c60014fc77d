' Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
' Wejście: n, a potem n liczb.
' Wyjście: długość podciągu, a pod nią jego elementy.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Function FindLongestRun(
        values As Integer()
    ) As (Start As Integer, Length As Integer)
        Dim best = (Start:=0, Length:=0)
        Dim start As Integer = 0
        For i As Integer = 0 To values.Length - 1
            ' Element mniejszy od poprzednika otwiera nową serię.
            If i > 0 AndAlso values(i) < values(i - 1) Then
                start = i
            End If
            ' Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
            Dim length As Integer = i - start + 1
            If length > best.Length Then
                best = (start, length)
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

        Dim run = FindLongestRun(values)

        Dim runValues = values.Skip(run.Start).Take(run.Length)
        Console.WriteLine(run.Length)
        Console.WriteLine(String.Join(" ", runValues))
    End Sub
End Module
