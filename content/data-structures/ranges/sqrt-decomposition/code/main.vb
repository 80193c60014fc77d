' Dekompozycja pierwiastkowa: dodawanie na przedziale i suma przedziału.
' Wejście: n, q, n liczb i q operacji: 0 l r x (dodaj x) lub 1 l r (suma).
' Wyjście: dla każdego zapytania suma przedziału [l, r).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

NotInheritable Class SqrtDecomposition
    Private ReadOnly blockSize As Integer
    Private ReadOnly values As Long()
    Private ReadOnly sums As Long()
    ' Dodatki bloków są wliczone w sumy, ale nie w elementy.
    Private ReadOnly pending As Long()

    Public Sub New(initialValues As IEnumerable(Of Long))
        values = initialValues.ToArray()
        blockSize = Math.Max(1, CInt(Math.Floor(Math.Sqrt(values.Length))))
        Dim blocks = values.Chunk(blockSize)
        sums = blocks.Select(Function(block) block.Sum()).ToArray()
        pending = New Long(sums.Length - 1) {}
    End Sub

    Public Sub AddToRange(l As Integer, r As Integer, delta As Long)
        Dim i = l
        While i < r
            Dim block = i \ blockSize
            If IsFullBlock(i, r) Then
                pending(block) += delta
                sums(block) += blockSize * delta
                i += blockSize
            Else
                values(i) += delta
                sums(block) += delta
                i += 1
            End If
        End While
    End Sub

    Public Function GetSum(l As Integer, r As Integer) As Long
        Dim total As Long = 0
        Dim i = l
        While i < r
            Dim block = i \ blockSize
            If IsFullBlock(i, r) Then
                total += sums(block)
                i += blockSize
            Else
                total += values(i) + pending(block)
                i += 1
            End If
        End While
        Return total
    End Function

    ' Krótszy ostatni blok zawsze obsługujemy element po elemencie.
    Private Function IsFullBlock(index As Integer, r As Integer) As Boolean
        Return index Mod blockSize = 0 AndAlso index + blockSize <= r
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim values(n - 1) As Long
        For i = 0 To n - 1
            values(i) = Long.Parse(tokens.Dequeue())
        Next

        Dim blocks As New SqrtDecomposition(values)
        For i = 1 To q
            Dim operation = Integer.Parse(tokens.Dequeue())
            Dim l = Integer.Parse(tokens.Dequeue())
            Dim r = Integer.Parse(tokens.Dequeue())
            If operation = 0 Then
                blocks.AddToRange(l, r, Long.Parse(tokens.Dequeue()))
            Else
                Console.WriteLine(blocks.GetSum(l, r))
            End If
        Next
    End Sub
End Module
