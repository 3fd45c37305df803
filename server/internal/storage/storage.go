// Package storage keeps files durably in a directory that only the server's user can read.
package storage

import (
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"path"
)

const (
	directoryMode = 0o700
	fileMode      = 0o600
)

// Directory stores files by slash-separated relative names, which cannot escape it.
type Directory struct {
	root *os.Root
}

// Open creates directoryPath if needed.
func Open(directoryPath string) (*Directory, error) {
	if err := os.MkdirAll(directoryPath, directoryMode); err != nil {
		return nil, fmt.Errorf("create storage directory: %w", err)
	}
	root, err := os.OpenRoot(directoryPath)
	if err != nil {
		return nil, fmt.Errorf("open storage directory: %w", err)
	}
	return &Directory{root: root}, nil
}

// Close releases the directory.
func (d *Directory) Close() error {
	return d.root.Close()
}

// ReadFile returns the content of name.
func (d *Directory) ReadFile(name string) ([]byte, error) {
	return d.root.ReadFile(name)
}

// WriteFile replaces name atomically, and returns once the file and its directory entries would
// survive a power failure.
func (d *Directory) WriteFile(name string, content []byte) error {
	if err := d.root.MkdirAll(path.Dir(name), directoryMode); err != nil {
		return err
	}
	temporaryName := name + "." + rand.Text() + ".tmp"
	err := d.writeAndSync(temporaryName, content)
	if err == nil {
		err = d.root.Rename(temporaryName, name)
	}
	if err != nil {
		return errors.Join(err, d.root.RemoveAll(temporaryName))
	}
	return d.syncParents(name)
}

func (d *Directory) writeAndSync(name string, content []byte) error {
	file, err := d.root.OpenFile(name, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (d *Directory) syncParents(name string) error {
	for name != "." {
		name = path.Dir(name)
		parent, err := d.root.Open(name)
		if err != nil {
			return err
		}
		if err := errors.Join(parent.Sync(), parent.Close()); err != nil {
			return err
		}
	}
	return nil
}
