' Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
' Wejście: n i nieujemny limit, a potem n liczb całkowitych.
' Wyjście: największa suma, a pod nią indeksy jej składników.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

' Kolejne bity maski mówią, które elementy należą do podzbioru.
Structure Subset
    Public Sum As Long
    Public Mask As Long
End Structure

Module Program
    Function MeetInTheMiddle(values As Long(), limit As Long) As Subset
        Dim middle = values.Length \ 2
        Dim left = ListSubsets(values, 0, middle - 1)
        Dim right = ListSubsets(values, middle, values.Length - 1)

        Dim best As New Subset
        Dim i = 0
        Dim j = right.Count - 1
        ' Para lepsza od rekordu ma lewy indeks >= i, a prawy <= j.
        While i < left.Count AndAlso j >= 0
            Dim total = left(i).Sum + right(j).Sum
            If total > limit Then
                j -= 1
            Else
                If total > best.Sum Then
                    best.Sum = total
                    best.Mask = left(i).Mask Or right(j).Mask
                End If
                i += 1
            End If
        End While
        Return best
    End Function

    ' Zwraca podzbiory zakresu od first do last włącznie w kolejności sum.
    Private Function ListSubsets(
        values As Long(), first As Integer, last As Integer) As List(Of Subset)

        Dim subsets As New List(Of Subset) From {New Subset}
        For i = first To last
            For Each smaller In subsets.ToArray()
                subsets.Add(New Subset With {
                    .Sum = smaller.Sum + values(i),
                    .Mask = smaller.Mask Or (1L << i)
                })
            Next
        Next
        subsets.Sort(Function(a, b) a.Sum.CompareTo(b.Sum))
        Return subsets
    End Function

    Sub Main()
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers = tokens.Select(Function(token) Long.Parse(token)).ToList()
        Dim limit = numbers(1)
        Dim values = numbers.Skip(2).ToArray()

        Dim best = MeetInTheMiddle(values, limit)

        Dim indexes = From i In Enumerable.Range(0, values.Length)
                      Where ((best.Mask >> i) And 1) = 1
        Console.WriteLine(best.Sum)
        Console.WriteLine(String.Join(" ", indexes))
    End Sub
End Module
