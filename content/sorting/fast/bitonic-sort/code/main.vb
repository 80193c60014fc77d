' Sortowanie bitoniczne: porządkuje liczby całkowite niemalejąco.
' Wejście: n (niekoniecznie potęga dwójki), a potem n liczb.
' Wyjście: posortowane liczby w jednym wierszu.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Sub BitonicSort(values As Integer())
        Dim blockSize As Integer = 2
        ' Na początku fazy obie połowy każdego bloku są posortowane.
        While blockSize \ 2 < values.Length
            ' Maska z samych jedynek łączy elementy bloku lustrzanie.
            ApplyLayer(values, blockSize - 1)
            Dim distance As Integer = blockSize \ 4
            While distance > 0
                ApplyLayer(values, distance)
                distance \= 2
            End While
            blockSize *= 2
        End While
    End Sub

    ' Pary są rozłączne, więc można by je porównywać równolegle.
    Private Sub ApplyLayer(values As Integer(), mask As Integer)
        For i As Integer = 0 To values.Length - 1
            Dim j As Integer = i Xor mask
            ' Za końcem tablicy stoją umowne nieskończoności: pomijamy je.
            Dim isComparator As Boolean = i < j AndAlso j < values.Length
            If isComparator AndAlso values(i) > values(j) Then
                Dim larger As Integer = values(i)
                values(i) = values(j)
                values(j) = larger
            End If
        Next
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim values(count - 1) As Integer
        For i As Integer = 0 To count - 1
            values(i) = Integer.Parse(tokens(i + 1))
        Next

        BitonicSort(values)

        Console.WriteLine(String.Join(" ", values))
    End Sub
End Module
