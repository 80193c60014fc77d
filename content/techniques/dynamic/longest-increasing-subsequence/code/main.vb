' Najdłuższy podciąg ściśle rosnący w czasie O(n log n).
' Wejście: n, a potem n liczb.
' Wyjście: długość podciągu, a pod nią jego elementy.
Option Strict On
Option Infer On

Imports System
Imports System.Globalization

Module Program
    Const None As Integer = -1

    Function FindLongestIncreasing(values As Integer()) As Integer()
        ' tails(k) to najmniejsza końcówka podciągu rosnącego długości k + 1.
        Dim tails(values.Length - 1) As Integer
        Dim tailIndexes(values.Length - 1) As Integer
        Dim previous(values.Length - 1) As Integer
        Dim length As Integer = 0
        For i As Integer = 0 To values.Length - 1
            Dim position = Array.BinarySearch(tails, 0, length, values(i))
            ' Wynik ujemny to negacja bitowa indeksu pierwszej większej liczby.
            Dim k As Integer = If(position >= 0, position, Not position)
            previous(i) = If(k > 0, tailIndexes(k - 1), None)
            tails(k) = values(i)
            tailIndexes(k) = i
            length = Math.Max(length, k + 1)
        Next

        ' Końcówki nie muszą tworzyć podciągu, więc idziemy po poprzednikach.
        Dim subsequence(length - 1) As Integer
        Dim index As Integer = If(length > 0, tailIndexes(length - 1), None)
        For k As Integer = length - 1 To 0 Step -1
            subsequence(k) = values(index)
            index = previous(index)
        Next
        Return subsequence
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

        Dim subsequence As Integer() = FindLongestIncreasing(values)

        Console.WriteLine(subsequence.Length)
        Console.WriteLine(String.Join(" ", subsequence))
    End Sub
End Module
