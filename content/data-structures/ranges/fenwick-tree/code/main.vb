' Drzewo potęgowe: zmiana elementu i suma przedziału w czasie O(log n).
' Wejście: n i q, n liczb, a potem q operacji: 0 p x (dodaj) lub 1 l r.
' Wyjście: dla każdego zapytania suma przedziału [l, r).
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text

Class FenwickTree
    ' Komórka i to suma ostatnich i And -i elementów przed indeksem i.
    Private ReadOnly _sums As Long()

    Public Sub New(values As Long())
        _sums = New Long(values.Length) {}
        values.CopyTo(_sums, 1)
        For i As Integer = 1 To values.Length
            ' Suma bloku i jest już gotowa, więc przekazujemy ją rodzicowi.
            Dim parent As Integer = i + (i And -i)
            If parent < _sums.Length Then
                _sums(parent) += _sums(i)
            End If
        Next
    End Sub

    Public Sub AddValue(index As Integer, delta As Long)
        ' Elementy liczymy od 0, a komórki drzewa od 1.
        Dim i As Integer = index + 1
        While i < _sums.Length
            _sums(i) += delta
            i += i And -i
        End While
    End Sub

    Public Function SumPrefix(length As Integer) As Long
        Dim total As Long = 0
        Dim i As Integer = length
        While i > 0
            total += _sums(i)
            i -= i And -i
        End While
        Return total
    End Function

    Public Function SumRange(left As Integer, right As Integer) As Long
        Return SumPrefix(right) - SumPrefix(left)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Long
        For i As Integer = 0 To n - 1
            values(i) = Long.Parse(tokens.Dequeue())
        Next
        Dim tree As New FenwickTree(values)

        Dim output As New StringBuilder
        For i As Integer = 1 To q
            If tokens.Dequeue() = "0" Then
                Dim index As Integer = Integer.Parse(tokens.Dequeue())
                tree.AddValue(index, Long.Parse(tokens.Dequeue()))
            Else
                Dim left As Integer = Integer.Parse(tokens.Dequeue())
                Dim right As Integer = Integer.Parse(tokens.Dequeue())
                output.Append(tree.SumRange(left, right)).AppendLine()
            End If
        Next
        Console.Write(output)
    End Sub
End Module
